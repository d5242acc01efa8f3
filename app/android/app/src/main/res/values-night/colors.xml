<resources>
    <color name="primary">#9FA3FF</color>
    <color name="screen_background">#11141C</color>
</resources>
