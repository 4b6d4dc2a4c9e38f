<resources>
    <color name="page">#121212</color>
    <color name="action">#FF9F5B</color>
    <color name="brand">#E65C00</color>
    <color name="accent">#DD2476</color>
</resources>
