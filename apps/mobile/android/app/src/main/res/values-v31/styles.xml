<resources>
  <!-- From Android 12, the system draws the launch screen. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    <item name="android:windowSplashScreenBackground">@color/page</item>
  </style>
</resources>
