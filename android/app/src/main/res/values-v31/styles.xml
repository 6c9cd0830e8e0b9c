<resources>
    <!-- Android 12 and later draw the launcher icon over this background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/app_bar</item>
    </style>
</resources>
