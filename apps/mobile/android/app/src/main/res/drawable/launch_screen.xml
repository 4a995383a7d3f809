<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/page" />
  <item android:drawable="@drawable/launch_logo" android:gravity="center" />
</layer-list>
