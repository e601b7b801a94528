<resources>
    <string name="live_game">Game in progress</string>

    <!-- React Native needs an AppCompat theme, which lacks the watch's swipe to leave. -->
    <style name="WatchTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:windowSwipeToDismiss">true</item>
    </style>
</resources>
