<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:pathData="M42.5,69h2a2.5,2.5 0 0 1 2.5,2.5v4a2.5,2.5 0 0 1 -2.5,2.5h-2a2.5,2.5 0 0 1 -2.5,-2.5v-4a2.5,2.5 0 0 1 2.5,-2.5z" />
    <path android:fillColor="#ffffff" android:pathData="M63.5,69h2a2.5,2.5 0 0 1 2.5,2.5v4a2.5,2.5 0 0 1 -2.5,2.5h-2a2.5,2.5 0 0 1 -2.5,-2.5v-4a2.5,2.5 0 0 1 2.5,-2.5z" />
    <path android:fillColor="#ffffff" android:pathData="M32.75,41h0a1.75,1.75 0 0 1 1.75,1.75v5.5a1.75,1.75 0 0 1 -1.75,1.75h-0a1.75,1.75 0 0 1 -1.75,-1.75v-5.5a1.75,1.75 0 0 1 1.75,-1.75z" />
    <path android:fillColor="#ffffff" android:pathData="M75.25,41h0a1.75,1.75 0 0 1 1.75,1.75v5.5a1.75,1.75 0 0 1 -1.75,1.75h-0a1.75,1.75 0 0 1 -1.75,-1.75v-5.5a1.75,1.75 0 0 1 1.75,-1.75z" />
    <path android:fillColor="#ffffff" android:pathData="M44,31h20a8,8 0 0 1 8,8v26a8,8 0 0 1 -8,8h-20a8,8 0 0 1 -8,-8v-26a8,8 0 0 1 8,-8z" />
    <path android:fillColor="#0a8058" android:pathData="M48.2,34h11.6a1.2,1.2 0 0 1 1.2,1.2v0a1.2,1.2 0 0 1 -1.2,1.2h-11.6a1.2,1.2 0 0 1 -1.2,-1.2v-0a1.2,1.2 0 0 1 1.2,-1.2z" />
    <path android:fillColor="#0a8058" android:pathData="M43.5,39h21a3.5,3.5 0 0 1 3.5,3.5v10a3.5,3.5 0 0 1 -3.5,3.5h-21a3.5,3.5 0 0 1 -3.5,-3.5v-10a3.5,3.5 0 0 1 3.5,-3.5z" />
    <path android:fillColor="#0a8058" android:pathData="M43.5,61.5h0a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-0a3,3 0 0 1 -3,-3v-0a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#0a8058" android:pathData="M64.5,61.5h0a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-0a3,3 0 0 1 -3,-3v-0a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#0a8058" android:pathData="M50.6,63.4h6.8a1.1,1.1 0 0 1 1.1,1.1v0a1.1,1.1 0 0 1 -1.1,1.1h-6.8a1.1,1.1 0 0 1 -1.1,-1.1v-0a1.1,1.1 0 0 1 1.1,-1.1z" />
    <path android:fillColor="#9fe3c5" android:pathData="M47.2,45.5h2.4a3,3 0 0 1 3,3v4.5a3,3 0 0 1 -3,3h-2.4a3,3 0 0 1 -3,-3v-4.5a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#9fe3c5" android:pathData="M58.4,45.5h2.4a3,3 0 0 1 3,3v4.5a3,3 0 0 1 -3,3h-2.4a3,3 0 0 1 -3,-3v-4.5a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#9fe3c5" android:pathData="M44.2,52h8.4v4h-8.4z" />
    <path android:fillColor="#9fe3c5" android:pathData="M55.4,52h8.4v4h-8.4z" />
</vector>
