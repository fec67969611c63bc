<resources>
    <color name="green">#00756a</color>
</resources>
