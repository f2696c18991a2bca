<resources>
    <string name="app_name">Child Meal Menu</string>
    <string name="choices_channel_name">Choices are ready</string>
</resources>
