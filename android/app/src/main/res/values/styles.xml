<resources>
    <!-- Dark only. The window's background is also that of the launch screen. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">#FF5B5B</item>
    </style>
</resources>
