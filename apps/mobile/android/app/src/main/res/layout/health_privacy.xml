<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:fitsSystemWindows="true">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:padding="20dp">

    <TextView
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:accessibilityHeading="true"
      android:text="@string/health_privacy_title"
      android:textColor="@color/text"
      android:textSize="24sp"
      android:textStyle="bold" />

    <TextView
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:layout_marginVertical="20dp"
      android:lineSpacingMultiplier="1.2"
      android:text="@string/health_privacy_body"
      android:textColor="@color/text"
      android:textSize="16sp" />

    <Button
      android:id="@+id/policy"
      style="@style/Widget.AppCompat.Button.Borderless.Colored"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:minHeight="52dp"
      android:text="@string/health_privacy_policy"
      android:textAllCaps="false"
      android:textSize="16sp" />

    <Button
      android:id="@+id/close"
      style="@style/Widget.AppCompat.Button.Borderless.Colored"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:minHeight="52dp"
      android:text="@string/health_privacy_close"
      android:textAllCaps="false"
      android:textSize="16sp" />
  </LinearLayout>
</ScrollView>
