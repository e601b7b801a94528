<resources>
    <string name="app_name">Basketball Referee</string>
</resources>
