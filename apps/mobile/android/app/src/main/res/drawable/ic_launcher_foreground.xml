<!-- The inset keeps the mark inside the circle that no launcher's mask cuts into. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/ic_notification"
  android:inset="27%" />
