<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:fillColor="@color/icon_background"
    android:pathData="M22,0H78A22,22 0,0 1,100 22V78A22,22 0,0 1,78 100H22A22,22 0,0 1,0 78V22A22,22 0,0 1,22 0Z" />
  <path
    android:fillColor="@color/icon_foreground"
    android:fillType="evenOdd"
    android:pathData="M29,0H71V82L50,67L29,82ZM48.98,24.04A13,13 0,1 0,61.93 42.17A11.3,11.3 0,0 1,48.98 24.04Z" />
</vector>
