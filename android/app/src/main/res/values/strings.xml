<resources>
    <string name="app_name">Watch Accuracy</string>
</resources>
