<resources>
    <string name="app_name">Drawerful</string>
</resources>
