<!-- The mark of web/public/icon.svg, cropped for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="-8"
        android:translateY="-8">
        <path
            android:fillAlpha="0.55"
            android:fillColor="#FFFFFF"
            android:pathData="M24,13 h16 a2,2 0 0 1 2,2 v0 a2,2 0 0 1 -2,2 h-16 a2,2 0 0 1 -2,-2 v0 a2,2 0 0 1 2,-2 z" />
        <path
            android:fillAlpha="0.8"
            android:fillColor="#FFFFFF"
            android:pathData="M19,20 h26 a2,2 0 0 1 2,2 v0 a2,2 0 0 1 -2,2 h-26 a2,2 0 0 1 -2,-2 v0 a2,2 0 0 1 2,-2 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M17,27 h30 a5,5 0 0 1 5,5 v14 a5,5 0 0 1 -5,5 h-30 a5,5 0 0 1 -5,-5 v-14 a5,5 0 0 1 5,-5 z M27.5,34 h9 a2.5,2.5 0 0 1 2.5,2.5 v0 a2.5,2.5 0 0 1 -2.5,2.5 h-9 a2.5,2.5 0 0 1 -2.5,-2.5 v0 a2.5,2.5 0 0 1 2.5,-2.5 z" />
    </group>
</vector>
