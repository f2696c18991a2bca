<resources>
    <string name="app_name">ChildMealMenu</string>
</resources>
