<resources>
    <string name="app_name">Mendalong</string>
</resources>
