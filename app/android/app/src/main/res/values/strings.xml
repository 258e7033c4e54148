<resources>
    <string name="app_name">Tailspan</string>
</resources>
