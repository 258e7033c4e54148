<resources>
    <color name="brand">#00695F</color>
</resources>
