<resources>
    <string name="app_name">Seatmate</string>
</resources>
