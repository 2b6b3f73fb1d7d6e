<resources>
    <color name="brand">#1565C0</color>
    <color name="window_background">#F5F5F5</color>
</resources>
