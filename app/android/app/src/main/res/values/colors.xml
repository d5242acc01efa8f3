<resources>
    <color name="brand">#5558F0</color>
    <color name="primary">#5558F0</color>
    <color name="screen_background">#FAFBFC</color>
</resources>
