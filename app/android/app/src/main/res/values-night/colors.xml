<resources>
    <color name="header">#0d5b54</color>
    <color name="accent">#5fd0c2</color>
</resources>
