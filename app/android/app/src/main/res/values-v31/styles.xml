<resources>
    <!-- From Android 12, the system draws the launch screen with the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/screen_background</item>
    </style>
</resources>
