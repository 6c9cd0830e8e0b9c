<!-- The mark's 100-unit square, scaled to fit the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.64"
        android:scaleY="0.64"
        android:translateX="22"
        android:translateY="22">
        <path
            android:pathData="M18,70 L39,38 L52,57 L62,45 L82,70"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="@color/summit"
            android:pathData="M59,27 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z" />
    </group>
</vector>
