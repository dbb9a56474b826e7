<!-- The clock hands are transparent, so this drawable is also the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="80"
  android:viewportHeight="80">
  <group android:translateX="22" android:translateY="27">
    <path
      android:fillColor="#2A2A2A"
      android:fillType="evenOdd"
      android:pathData="M5,0 h26 a5,5 0 0 1 5,5 v4.5 a3.5,3.5 0 0 0 0,7 V21 a5,5 0 0 1 -5,5 H5 a5,5 0 0 1 -5,-5 v-4.5 a3.5,3.5 0 0 0 0,-7 V5 a5,5 0 0 1 5,-5 z M15.5,6.5 a1.5,1.5 0 0 1 3,0 v6 h5 a1.5,1.5 0 0 1 0,3 H17 a1.5,1.5 0 0 1 -1.5,-1.5 z" />
  </group>
</vector>
