<!-- The logo's 64 units fill the 72 dp that an adaptive icon shows of its 108 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="28" android:translateY="28">
    <path
      android:pathData="M6,20h19M18,12l8,8l-8,8"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="3.6"/>
    <path
      android:fillColor="#F2522E"
      android:pathData="M30.5,10a2,2 0 0 1 4,0v20a2,2 0 0 1 -4,0z"/>
  </group>
</vector>
