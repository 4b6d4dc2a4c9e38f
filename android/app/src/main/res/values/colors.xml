<resources>
    <color name="page">#F8F8F8</color>
    <color name="action">#C14D00</color>
    <color name="brand">#E65C00</color>
    <color name="accent">#DD2476</color>
</resources>
