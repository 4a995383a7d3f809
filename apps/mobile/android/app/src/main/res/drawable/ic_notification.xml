<!-- Android draws a notification's icon as a silhouette, so the launcher icon would be a blob. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <path
    android:pathData="M10,56 V40 a13,13 0 0 1 26,0 v10 V28 a13,13 0 0 1 26,0 v11"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="9" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M56.5,55 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0" />
</vector>
