<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M19 15h9.3a4 4 0 0 1 3 1.4l2.5 2.9a2 2 0 0 0 1.5 0.7H53a6 6 0 0 1 6 6v20a6 6 0 0 1 -6 6H33l-8.5 7.4a1.5 1.5 0 0 1 -2.5 -1.1V52h-3a6 6 0 0 1 -6 -6V21a6 6 0 0 1 6 -6zM24 29a2 2 0 0 0 0 4h24a2 2 0 0 0 0 -4zM24 38a2 2 0 0 0 0 4h14a2 2 0 0 0 0 -4z" />
    </group>
</vector>
