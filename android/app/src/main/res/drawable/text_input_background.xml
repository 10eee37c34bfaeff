<!-- The app draws its own field borders, and AppCompat's default background can crash TextInput. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@android:color/transparent" />
</shape>
