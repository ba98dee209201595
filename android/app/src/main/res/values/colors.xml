<resources>
    <color name="background">#eef2f0</color>
    <color name="primary">#0a8058</color>
    <color name="icon_background">#0a8058</color>
</resources>
