<resources>
    <color name="porthole_ring">#1E40AF</color>
    <color name="porthole_glass">#2563EB</color>
</resources>
