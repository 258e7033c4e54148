<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.8" android:scaleY="1.8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M27,48C32,41 40,37.5 48,37L55,31L60,38.5C64,40 68,42.5 71,45L81,38L78,48L81,58L71,51C68,53.5 64,56 60,57.3L57,62L51,59C41,59.5 32,55.5 27,48ZM37,44a1.8,1.8 0 1 0 0,3.6a1.8,1.8 0 1 0 0,-3.6Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M27,64h2.5v3.25h49v-3.25h2.5v9h-2.5v-3.25h-49v3.25h-2.5Z" />
    </group>
</vector>
