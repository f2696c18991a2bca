<resources>
    <color name="accent">#93CBB5</color>
    <color name="background">#1B1F1D</color>
</resources>
