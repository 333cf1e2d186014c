<!-- The paths are those of assets/icon.svg, on a 115 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="180"
  android:viewportHeight="180">
  <group android:translateX="36" android:translateY="36">
    <path
      android:fillColor="#0F766E"
      android:fillType="evenOdd"
      android:pathData="M18,54 A36,36 0 0 1 90,54 A36,36 0 0 1 18,54 Z" />
    <path
      android:fillColor="#FCD34D"
      android:fillType="evenOdd"
      android:pathData="M37.9,53.5 Q36.9,53.5 36.65,52.5 A17.8,17.8 0 1 1 71.35,52.5 Q71.1,53.5 70.1,53.5 Z M48.5,37.2 A1.15,1.15 0 0 1 50.4,35.9 L54,41.1 L57.6,35.9 A1.15,1.15 0 0 1 59.5,37.2 L56.2,42 H57.9 A0.95,0.95 0 0 1 57.9,43.9 H55.15 V45.3 H57.9 A0.95,0.95 0 0 1 57.9,47.2 H55.15 V49.4 A1.15,1.15 0 0 1 52.85,49.4 V47.2 H50.1 A0.95,0.95 0 0 1 50.1,45.3 H52.85 V43.9 H50.1 A0.95,0.95 0 0 1 50.1,42 H51.8 Z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M32.6,55.5 H75.4 Q77.7,55.5 77.3,57.8 C76,65.3 70.4,71 62.5,73.4 V75.5 Q62.5,77.5 60.5,77.5 H47.5 Q45.5,77.5 45.5,75.5 V73.4 C37.6,71 32,65.3 30.7,57.8 Q30.3,55.5 32.6,55.5 Z" />
  </group>
</vector>
