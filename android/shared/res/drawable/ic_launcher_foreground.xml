<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="150"
  android:viewportHeight="150">
  <group android:translateX="25" android:translateY="25">
    <path
      android:fillColor="@color/icon_foreground"
      android:fillType="evenOdd"
      android:pathData="M29,-25H71V82L50,67L29,82ZM48.98,24.04A13,13 0,1 0,61.93 42.17A11.3,11.3 0,0 1,48.98 24.04Z" />
  </group>
</vector>
