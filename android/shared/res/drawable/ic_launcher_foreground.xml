<!-- Written by scripts/native/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M48.5,26 H59.5 M54,26 V32 M72.5,39.5 L76,36" android:strokeColor="#F1D48D" android:strokeWidth="4.5" android:strokeLineCap="round" />
        <path android:pathData="M30,58 a24,24 0 1 0 48,0 a24,24 0 1 0 -48,0 Z" android:fillColor="#E21810" />
        <path android:pathData="M54,34 V82 M30,58 H78 M37,41 Q50,58 37,75 M71,41 Q58,58 71,75" android:strokeColor="#000000" android:strokeWidth="2.4" android:strokeLineCap="round" />
        <path android:pathData="M30,58 a24,24 0 1 0 48,0 a24,24 0 1 0 -48,0 Z" android:strokeColor="#F1D48D" android:strokeWidth="3" android:strokeLineCap="round" />
    </group>
</vector>
