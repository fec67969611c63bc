<resources>
    <string name="app_name">Social Work Documentation</string>
</resources>
