<resources>
    <!-- From Android 12 the system draws the launch screen. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowSplashScreenBackground">@color/page</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    </style>
</resources>
