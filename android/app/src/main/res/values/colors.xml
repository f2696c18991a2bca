<resources>
    <color name="accent">#35695A</color>
    <color name="background">#F8F4EC</color>
</resources>
