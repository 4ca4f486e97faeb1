<!-- assets/logo.svg. Notifee refers to this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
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
</vector>
