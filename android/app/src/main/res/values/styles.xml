<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- Also the launch screen's color. It is dark in both themes, because the app opens in bed. -->
    <item name="android:windowBackground">@color/window_background</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="colorAccent">@color/icon_foreground</item>
  </style>
</resources>
