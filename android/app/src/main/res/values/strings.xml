<resources>
    <string name="app_name">Tallyfork</string>
</resources>
