<!-- Android draws only the alpha channel of a small notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="40"
  android:viewportHeight="40">
  <group android:translateX="2" android:translateY="7">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M5,0 h26 a5,5 0 0 1 5,5 v4.5 a3.5,3.5 0 0 0 0,7 V21 a5,5 0 0 1 -5,5 H5 a5,5 0 0 1 -5,-5 v-4.5 a3.5,3.5 0 0 0 0,-7 V5 a5,5 0 0 1 5,-5 z M15.5,6.5 a1.5,1.5 0 0 1 3,0 v6 h5 a1.5,1.5 0 0 1 0,3 H17 a1.5,1.5 0 0 1 -1.5,-1.5 z" />
  </group>
</vector>
