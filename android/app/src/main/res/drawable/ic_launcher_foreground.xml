<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="320"
    android:viewportHeight="320">
    <group android:translateX="60" android:translateY="60">
        <group android:rotation="-1" android:translateX="100" android:translateY="136">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M-56 4.2C-56 -14.7 -28 -21 5.6 -21C36.4 -21 56 -11.5 56 3.1C56 16.8 30.8 18.9 0 18.9C-33.6 18.9 -56 17.8 -56 4.2Z" />
        </group>
        <group android:rotation="5" android:translateX="97" android:translateY="95">
            <path
                android:fillColor="#A7CAF6"
                android:pathData="M-41 3.6C-41 -12.6 -20.5 -18 4.1 -18C26.6 -18 41 -9.9 41 2.6C41 14.4 22.5 16.2 0 16.2C-24.5 16.2 -41 15.2 -41 3.6Z" />
        </group>
        <group android:rotation="-7" android:translateX="103" android:translateY="60">
            <path
                android:fillColor="#F6B23C"
                android:pathData="M-25 3C-25 -10.5 -12.5 -15 2.5 -15C16.2 -15 25 -8.2 25 2.2C25 12 13.7 13.5 0 13.5C-15 13.5 -25 12.7 -25 3Z" />
        </group>
    </group>
</vector>
