<resources>
    <color name="window_background">#121212</color>
</resources>
