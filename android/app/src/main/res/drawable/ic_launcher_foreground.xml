<!-- The bars of src/components/Logo.tsx, centered in an adaptive icon's layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group android:translateX="26" android:translateY="26">
        <path android:fillColor="#FFFFFF" android:pathData="M24,60h3a2,2 0 0 1 2,2v16a2,2 0 0 1 -2,2h-3a2,2 0 0 1 -2,-2v-16a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M35,52h0a2,2 0 0 1 2,2v24a2,2 0 0 1 -2,2h0a2,2 0 0 1 -2,-2v-24a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M43,44h5a2,2 0 0 1 2,2v32a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-32a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M56,37h0a2,2 0 0 1 2,2v39a2,2 0 0 1 -2,2h0a2,2 0 0 1 -2,-2v-39a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M64,31h1a2,2 0 0 1 2,2v45a2,2 0 0 1 -2,2h-1a2,2 0 0 1 -2,-2v-45a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#34D399" android:pathData="M73,22h7a2,2 0 0 1 2,2v54a2,2 0 0 1 -2,2h-7a2,2 0 0 1 -2,-2v-54a2,2 0 0 1 2,-2z" />
    </group>
</vector>
