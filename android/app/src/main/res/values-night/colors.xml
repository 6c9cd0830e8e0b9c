<resources>
    <color name="app_bar">#0F172A</color>
</resources>
