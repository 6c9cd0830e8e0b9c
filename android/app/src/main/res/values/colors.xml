<!-- These mirror src/theme/palettes.ts. -->
<resources>
    <color name="accent">#2563EB</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="summit">#FBBF24</color>
    <color name="app_bar">#111827</color>
</resources>
