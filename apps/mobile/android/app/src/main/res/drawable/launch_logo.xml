<!-- Android wants a 288 dp canvas. The logo in its middle is the size of the app's first screen's. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group android:translateX="96" android:translateY="96">
    <path
      android:fillColor="@color/brand"
      android:pathData="M24,0 h48 a24,24 0 0 1 24,24 v48 a24,24 0 0 1 -24,24 h-48 a24,24 0 0 1 -24,-24 v-48 a24,24 0 0 1 24,-24 z" />
    <path
      android:pathData="M22,68 V52 a13,13 0 0 1 26,0 v10 V40 a13,13 0 0 1 26,0 v11"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="9" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M68.5,67 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0" />
  </group>
</vector>
