<!-- assets/logo.svg, centered in the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateX="27.6"
        android:translateY="27.6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5,11a6,6 0 1 0 12,0a6,6 0 1 0 -12,0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M31,6h9a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-9a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M20,19h20a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-20a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8,32h32a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-32a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
    </group>
</vector>
