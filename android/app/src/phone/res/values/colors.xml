<resources>
    <color name="window_background">#EFF6FF</color>
    <color name="accent">#2563EB</color>
</resources>
