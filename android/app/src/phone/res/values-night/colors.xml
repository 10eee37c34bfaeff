<resources>
    <color name="window_background">#111827</color>
    <color name="accent">#93C5FD</color>
</resources>
