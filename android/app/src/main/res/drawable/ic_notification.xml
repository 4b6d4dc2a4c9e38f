<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="64" android:viewportHeight="64">
    <group android:pivotX="32" android:pivotY="32" android:scaleX="1.000" android:scaleY="1.000">
        <path android:pathData="M17.75 5V26A14.25 14.25 0 0 0 46.25 26V5M27.25 5V29M36.75 5V29M32 40.5V60M11 23L53 11.5"
            android:strokeColor="#FFFFFF" android:strokeWidth="3.8"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
