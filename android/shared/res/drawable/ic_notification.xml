<!-- Written by scripts/native/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="74" android:viewportHeight="74">
    <group android:translateX="-17" android:translateY="-17">
        <path android:pathData="M30,58 a24,24 0 1 0 48,0 a24,24 0 1 0 -48,0 Z M54,34 V82 M30,58 H78 M37,41 Q50,58 37,75 M71,41 Q58,58 71,75 M48.5,26 H59.5 M54,26 V32 M72.5,39.5 L76,36" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" android:strokeLineCap="round" />
    </group>
</vector>
