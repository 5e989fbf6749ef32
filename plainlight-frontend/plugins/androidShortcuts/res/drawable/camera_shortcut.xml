<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#D4145A"
        android:fillType="evenOdd"
        android:pathData="M9,4h6l1.5,2H19a3,3 0,0 1,3 3v8a3,3 0,0 1,-3 3H5a3,3 0,0 1,-3 -3V9a3,3 0,0 1,3 -3h2.5zM12,8.5a4.5,4.5 0,1 0,0 9a4.5,4.5 0,1 0,0 -9zM12,10.5a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5z" />
</vector>
