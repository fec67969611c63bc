<resources>
    <color name="green">#00756a</color>
    <color name="header">#00756a</color>
    <color name="accent">#00756a</color>
</resources>
