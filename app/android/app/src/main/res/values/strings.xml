<resources>
    <string name="app_name">Drawerful</string>
    <string name="share_saving">Saving to Drawerful…</string>
    <string name="share_unsupported_type">This file type can\'t be filed.</string>
    <string name="share_save_failed">Not every file was saved. Free up space and share again.</string>
</resources>
