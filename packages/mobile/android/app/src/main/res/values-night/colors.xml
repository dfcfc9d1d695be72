<resources>
    <color name="background">#16171a</color>
    <color name="accent">#E3B341</color>
</resources>
